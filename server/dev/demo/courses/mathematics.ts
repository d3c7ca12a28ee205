import { AREA_UNDER_LINE } from '../diagrams.ts';
import type { DemoCourse } from '../types.ts';

export const mathematicsCourse: DemoCourse = {
  teacher: { phone: '+9647700000003', displayName: 'أ. سيف علي' },
  title: 'التفاضل والتكامل',
  subject: 'رياضيات',
  description: 'قواعد الاشتقاق والتكامل وتطبيقاتهما لطلبة السادس الإعدادي.',
  colors: ['#BE185D', '#F97316'],
  emblem: '<path d="M14 10v76h76"/><path d="M26 70q14-62 30-22t32-28"/>',
  lectures: [
    {
      title: 'قواعد الاشتقاق',
      slides: [
        {
          heading: 'مشتقة القوة',
          lines: ['اضرب في الأس ثم أنقص منه واحداً'],
          formula: '(x³)′ = 3x²',
        },
        {
          heading: 'مشتقة حاصل الضرب',
          lines: ['مشتقة الأولى في الثانية، زائد العكس'],
          formula: '(uv)′ = u′v + uv′',
        },
      ],
    },
    {
      title: 'التكامل المحدد',
      slides: [
        {
          heading: 'المعنى الهندسي',
          lines: [
            'المساحة بين المنحني الموجب ومحور السينات',
            'نجد الدالة المقابلة ثم نعوّض بالحدّين',
          ],
        },
        {
          heading: 'النظرية الأساسية',
          lines: ['قيمة الحد الأعلى ناقص قيمة الحد الأدنى'],
          formula: 'F(b) - F(a)',
        },
      ],
    },
  ],
  quizzes: [
    {
      title: 'اختبار المشتقة والمساحة',
      timeLimitSec: 480,
      questions: [
        {
          text: 'ما مشتقة الدالة الآتية؟\nf(x) = x³ + 2x',
          options: ['3x² + 2', 'x² + 2', '3x² + 2x', '3x + 2'],
          correctIndex: 0,
          marks: 3,
          explanation: 'نشتق كل حد بقاعدة القوة.',
        },
        {
          text: 'ما مساحة المنطقة المظللة؟',
          diagram: AREA_UNDER_LINE,
          options: ['3', '6', '9', '18'],
          correctIndex: 2,
          marks: 4,
          explanation: 'مثلث قاعدته 3 وارتفاعه 6.',
        },
        {
          text: 'ما تعجيل جسم سرعته بالمتر لكل ثانية كما يأتي؟\nv(t) = 12 - 3t',
          options: ['12 m/s²', '-3 m/s²', '3 m/s²', '9 m/s²'],
          correctIndex: 1,
          marks: 3,
          explanation: 'التعجيل مشتقة السرعة بالنسبة إلى الزمن.',
        },
      ],
    },
  ],
  reel: {
    caption: 'مشتقة القوة في عشر ثوانٍ',
    slide: {
      heading: 'مشتقة القوة',
      lines: ['أنزل الأس', 'ثم أنقص منه واحداً'],
      formula: '(x³)′ = 3x²',
    },
  },
};
