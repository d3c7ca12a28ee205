import { createRequire } from 'node:module';
import path from 'node:path';
import { createQuiz } from './factories';

const sharp = createRequire(path.join(__dirname, '../../server/package.json'))('sharp');

const CIRCUIT_SVG = `<svg xmlns="http://www.w3.org/2000/svg" width="960" height="340">
  <rect width="960" height="340" fill="white"/>
  <path d="M90 180H270M690 180H870M455 105H270V255H455M490 105H690V255H490M455 70V140M490 70V140M455 220V290M490 220V290"
    fill="none" stroke="#17142B" stroke-width="6"/>
  <g font-family="sans-serif" font-size="44" fill="#17142B">
    <text x="515" y="80">3 µF</text><text x="515" y="315">6 µF</text>
  </g>
</svg>`;

/** Text, options, correct index and explanation. The fourth question gets the circuit diagram. */
const QUESTIONS = [
  ['وحدة قياس السعة الكهربائية هي:', ['الفاراد', 'الأوم', 'الهنري', 'التسلا'], 0],
  [
    'عند إدخال عازل بين صفيحتي متسعة مشحونة ومفصولة عن المصدر، فإن فرق الجهد:',
    ['يزداد', 'يقلّ', 'يبقى ثابتاً'],
    1,
    'الشحنة ثابتة والسعة تزداد، فيقلّ فرق الجهد.',
  ],
  ['إذا تضاعف البعد بين الصفيحتين فإن السعة:', ['تتضاعف', 'لا تتغيّر', 'تصبح النصف'], 2],
  [
    'ما السعة المكافئة للمتسعتين في الشكل الآتي؟',
    ['2 µF', '9 µF', '18 µF', '4.5 µF'],
    1,
    'في ربط التوازي تُجمع السعات.',
  ],
  ['في ربط التوالي تتساوى المتسعات في:', ['الشحنة', 'فرق الجهد', 'الطاقة'], 0],
  ['في ربط التوازي تتساوى المتسعات في:', ['الشحنة', 'فرق الجهد', 'الطاقة'], 1],
  ['تُختزن طاقة المتسعة في:', ['المجال الكهربائي', 'المجال المغناطيسي'], 0],
  ['شحنة متسعة سعتها 2 µF وفرق جهدها 6 V هي:', ['3 µC', '8 µC', '12 µC'], 2],
  ['ثابت العزل الكهربائي للفراغ يساوي:', ['0', '1', '9'], 1],
  ['بعد اكتمال شحن المتسعة يصبح تيار الدائرة:', ['صفراً', 'أعظم ما يمكن'], 0],
];

/** A timed quiz of ten questions worth 5 marks each, one of them with a diagram. */
export async function createPhysicsQuiz(teacher, course, overrides = {}) {
  const diagram = await sharp(Buffer.from(CIRCUIT_SVG)).png().toBuffer();
  const image = await teacher.api.post('/images?purpose=question', diagram);
  const questions = QUESTIONS.map(([text, options, correctIndex, explanation], index) => ({
    text,
    options,
    correctIndex,
    explanation,
    marks: 5,
    imageKey: index === 3 ? image.key : null,
  }));
  return createQuiz(teacher, course, { timeLimitSec: 600, questions, ...overrides });
}

/** Submits an attempt whose questions at `wrongIndexes` are answered wrongly. */
export function submitAttempt(student, quiz, wrongIndexes) {
  const answers = quiz.questions.map(({ correctIndex, options }, index) =>
    wrongIndexes.includes(index) ? (correctIndex + 1) % options.length : correctIndex,
  );
  return student.api.post(`/quizzes/${quiz.id}/attempts`, { answers, elapsedSec: 492 });
}
