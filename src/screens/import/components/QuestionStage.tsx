import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ScreenScroll } from '../../../components/layout/screenContent';
import { StackScreen } from '../../../components/layout/StackScreen';
import { Button } from '../../../components/ui/Button';
import { Card } from '../../../components/ui/Card';
import { RadioList } from '../../../components/ui/RadioList';
import { Text } from '../../../components/ui/Text';
import type { Question } from '../../../csv/reading/conventions';
import type { Conventions } from '../../../csv/reading/parseCell';
import { describeCell } from '../csvMessages';
import { listAnswerOptions } from '../listAnswerOptions';
import type { StageProps } from './stageProps';

interface QuestionCardProps {
  question: Question;
  answer: string | undefined;
  onChange(answer: string): void;
}

function QuestionCard({ question, answer, onChange }: QuestionCardProps) {
  const { t } = useTranslation();
  const { convention, examples } = question;
  const title = t(`csv.question.${convention}`);
  return (
    <Card title={title}>
      <View className="gap-1 rounded-control bg-inset p-3">
        {examples.map((example) => (
          <Text key={example.text} size={14}>
            {describeCell(t, example)}
          </Text>
        ))}
      </View>
      <Text size={14} tone="secondary">
        {t(`csvImport.question.${examples.length === 1 ? 'ambiguous' : 'contradictory'}`)}
      </Text>
      <RadioList<string>
        label={title}
        options={listAnswerOptions(t, question)}
        value={answer}
        onChange={onChange}
      />
    </Card>
  );
}

interface QuestionStageProps extends StageProps {
  questions: readonly Question[];
  onAnswer(answers: Partial<Conventions>): void;
}

/** Asks one question at a time. No answer is preselected, because a default would be a guess. */
export function QuestionStage({ header, questions, onAnswer }: QuestionStageProps) {
  const { t } = useTranslation();
  const [answers, setAnswers] = useState<Partial<Conventions>>({});
  const [questionIndex, setQuestionIndex] = useState(0);
  const question = questions[questionIndex];
  if (!question) return null;
  const { convention } = question;

  function submitAnswer() {
    if (questionIndex + 1 < questions.length) setQuestionIndex(questionIndex + 1);
    else onAnswer(answers);
  }

  return (
    <StackScreen
      {...header}
      footer={
        <Button
          label={t('csvImport.question.continue')}
          isDisabled={answers[convention] === undefined}
          onPress={submitAnswer}
        />
      }
    >
      <ScreenScroll>
        <QuestionCard
          question={question}
          answer={answers[convention]}
          onChange={(answer) => setAnswers({ ...answers, [convention]: answer })}
        />
      </ScreenScroll>
    </StackScreen>
  );
}
