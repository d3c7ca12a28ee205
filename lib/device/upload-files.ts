export interface UploadFiles {}
