export const VideoView = () => null;
