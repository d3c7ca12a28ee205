import type { DemoCourse } from '../types.ts';

export const englishCourse: DemoCourse = {
  teacher: { phone: '+9647700000006', displayName: 'Sara Hassan' },
  title: 'English Grammar Essentials',
  subject: 'إنكليزي',
  description: 'The tenses and conditionals that the sixth-grade exam asks about most.',
  colors: ['#1D4ED8', '#38BDF8'],
  emblem: '<path d="M8 80 33 20l25 60M17 60h32M92 50v30"/><circle cx="78" cy="66" r="14"/>',
  lectures: [
    {
      title: 'Past simple and past continuous',
      slides: [
        { heading: 'Past simple', lines: ['A finished action'], formula: 'The phone rang.' },
        {
          heading: 'Past continuous',
          lines: ['An action in progress in the past'],
          formula: 'I was reading when it rang.',
        },
      ],
    },
    {
      title: 'Conditionals',
      slides: [
        {
          heading: 'First conditional',
          lines: ['A real possibility'],
          formula: 'If you study, you will pass.',
        },
        {
          heading: 'Second conditional',
          lines: ['An imagined situation'],
          formula: 'If I had time, I would go.',
        },
      ],
    },
  ],
  quizzes: [
    {
      title: 'Tenses and conditionals',
      timeLimitSec: 180,
      questions: [
        {
          text: 'While Ali ___ dinner, the lights went out.',
          options: ['cooks', 'was cooking', 'has cooked'],
          correctIndex: 1,
          marks: 3,
          explanation: 'The longer action takes the past continuous.',
        },
        {
          text: 'If it rains tomorrow, we ___ at home.',
          options: ['will stay', 'would stay', 'stayed'],
          correctIndex: 0,
          marks: 3,
          explanation: 'The first conditional uses "will".',
        },
        {
          text: 'She has lived in Basra ___ 2019.',
          options: ['for', 'ago', 'since'],
          correctIndex: 2,
          marks: 4,
          explanation: '"Since" marks the starting point.',
        },
      ],
    },
  ],
  reel: {
    caption: 'Since or for? Never mix them up again',
    slide: {
      heading: 'Since or for?',
      lines: ['since + a starting point', 'for + a length of time'],
      formula: 'for two years',
    },
  },
};
