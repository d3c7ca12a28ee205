import {
  type ReactElement,
  type ReactNode,
  useEffect,
  useEffectEvent,
  useRef,
  useState,
} from 'react';
import { AccessibilityInfo, FlatList, type ScrollViewProps, View } from 'react-native';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import type { QuizBuilderState } from '@/hooks/builder/useQuizBuilder';
import { getKeyChange } from '@/lib/builder/key-changes';
import type { QuestionForm, Quiz } from '@/lib/builder/quiz-form';
import { QuestionEditor } from './QuestionEditor';
import { QUESTION_ROW_HEIGHT, QuestionRow } from './QuestionRow';

const ROW_GAP = 10;
const ROW_LENGTH = QUESTION_ROW_HEIGHT + ROW_GAP;
const ESTIMATED_EDITOR_HEIGHT = 560;

interface QuestionListProps {
  builder: QuizBuilderState;
  quiz?: Quiz;
  header: ReactNode;
  footer: ReactElement;
}

function renderScrollView(props: ScrollViewProps): ReactElement<ScrollViewProps> {
  return <ScreenScrollView {...props} contentContainerStyle={{ gap: 0 }} />;
}

/** The virtualized questions, of which one at a time is expanded into its editor. */
export function QuestionList({ builder, quiz, header, footer }: QuestionListProps): ReactNode {
  const { form, expandedKey, scrollTarget, invalidKeys, actions } = builder;
  const { questions } = form;
  const listRef = useRef<FlatList<QuestionForm>>(null);
  const [headerHeight, setHeaderHeight] = useState(0);
  const [editorHeight, setEditorHeight] = useState(ESTIMATED_EDITOR_HEIGHT);
  const expandedIndex = questions.findIndex(({ key }) => key === expandedKey);

  function getItemLayout(
    _: unknown,
    index: number,
  ): { index: number; length: number; offset: number } {
    const expansion = expandedIndex < 0 ? 0 : editorHeight - QUESTION_ROW_HEIGHT;
    return {
      index,
      length: ROW_LENGTH + (index === expandedIndex ? expansion : 0),
      offset: headerHeight + index * ROW_LENGTH + (index > expandedIndex ? expansion : 0),
    };
  }

  const scrollToQuestion = useEffectEvent(async (key?: string) => {
    const index = questions.findIndex((question) => question.key === key);
    // The previous row stays in view, for context.
    const offset = index <= 0 ? 0 : getItemLayout(questions, index).offset - ROW_LENGTH;
    const isMotionReduced = await AccessibilityInfo.isReduceMotionEnabled();
    listRef.current?.scrollToOffset({ offset, animated: !isMotionReduced });
  });
  useEffect(() => {
    if (!scrollTarget) return undefined;
    // A scroll is clamped to the content's height, which has the new rows only in the next frame.
    const frameId = requestAnimationFrame(() => scrollToQuestion(scrollTarget.questionKey));
    return () => cancelAnimationFrame(frameId);
  }, [scrollTarget]);

  function renderQuestion(question: QuestionForm, index: number): ReactNode {
    const props = { question, index, showsErrors: invalidKeys.includes(question.key) };
    if (index !== expandedIndex) return <QuestionRow {...props} onExpand={actions.expand} />;
    return (
      <View onLayout={({ nativeEvent }) => setEditorHeight(nativeEvent.layout.height)}>
        <QuestionEditor
          {...props}
          questionCount={questions.length}
          keyChange={getKeyChange(quiz, question)}
          actions={actions}
        />
      </View>
    );
  }

  return (
    <FlatList
      ref={listRef}
      data={questions}
      keyExtractor={(question) => question.key}
      renderItem={({ item, index }) => (
        <View style={{ paddingBottom: ROW_GAP }}>{renderQuestion(item, index)}</View>
      )}
      getItemLayout={getItemLayout}
      ListHeaderComponent={
        <View
          className="pb-2"
          onLayout={({ nativeEvent }) => setHeaderHeight(nativeEvent.layout.height)}
        >
          {header}
        </View>
      }
      ListFooterComponent={footer}
      renderScrollComponent={renderScrollView}
      windowSize={5}
      // On Android, a clipped text field loses its focus.
      removeClippedSubviews={false}
    />
  );
}
