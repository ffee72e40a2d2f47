import type { ReactNode } from 'react';
import { useAppSelector } from '../../store/hooks';
import { selectShownPlace } from '../../store/places/placeSelectors';
import { QUESTION_LINKS, type Question } from '../../utils/glance/questions';
import { placeLabel } from '../../utils/places/place';
import type { StackProps } from '../navigation/routes';
import { DeadEnd } from '../shared/components/DeadEnd';
import { Loading } from '../shared/components/Loading';
import { Screen } from '../shared/components/Screen';
import { ScreenHeader } from '../shared/components/ScreenHeader';
import { useWording } from '../shared/hooks/useWording';
import { useAnswer } from './useAnswer';

function Answering({ question }: { question: Question }): ReactNode {
  const { t } = useWording();
  const place = useAppSelector(selectShownPlace);
  useAnswer(question, place);
  return (
    <Screen>
      <ScreenHeader
        title={t(`glance:question.${question}`)}
        subtitle={place ? placeLabel(place) : undefined}
      />
      <Loading />
    </Screen>
  );
}

/** Shown only while an `ask` link is being answered. */
export function AskScreen({ route }: StackProps<'Ask'>): ReactNode {
  const { t } = useWording();
  const question = Object.entries(QUESTION_LINKS).find(([path]) => path === route.params.question)?.[1];
  return question ? (
    <Answering question={question} />
  ) : (
    <DeadEnd detail={t('common:link.problem.question')} />
  );
}
