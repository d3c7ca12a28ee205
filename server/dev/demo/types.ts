export interface DemoSlide {
  heading: string;
  lines: string[];
  /** Shown left-to-right in a box below the lines. */
  formula?: string;
}

export interface DemoQuestion {
  text: string;
  options: string[];
  correctIndex: number;
  marks: number;
  explanation: string;
  /** An SVG document. */
  diagram?: string;
}

export interface DemoCourse {
  teacher: { phone: string; displayName: string };
  title: string;
  subject: string;
  description: string;
  /** The gradient of the cover and slides, and the SVG shapes drawn on the cover's 100×100 area. */
  colors: [string, string];
  emblem: string;
  /** The first lecture is free. */
  lectures: { title: string; slides: DemoSlide[] }[];
  quizzes: { title: string; timeLimitSec?: number; questions: DemoQuestion[] }[];
  reel: { caption: string; slide: DemoSlide };
}
