import { CommonActions, findFocusedRoute, useIsFocused, useNavigation } from '@react-navigation/native';
import { useCallback, useEffect } from 'react';
import { answerQuestion } from '../../api/glance/answerQuestion';
import { answerGiven } from '../../store/answerSlice';
import { useAppDispatch } from '../../store/hooks';
import { APP_SCHEME } from '../../utils/glance/appLink';
import type { Question } from '../../utils/glance/questions';
import type { Place } from '../../utils/places/place';
import { stateFromLink } from '../navigation/links';
import { useLoaded } from '../shared/hooks/useLoaded';
import { useWording } from '../shared/hooks/useWording';
import { useServices } from '../shared/services';

/** Answers a question, then opens the answer's screen and speaks it, unless the user has left meanwhile. */
export function useAnswer(question: Question, place: Place | null): void {
  const services = useServices();
  const wording = useWording();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const answer = useLoaded(
    useCallback(
      () => answerQuestion(question, place, services, wording),
      [question, place, services, wording],
    ),
  );

  useEffect(() => {
    if (answer === undefined || !isFocused) return;
    const { sentence, link } = answer;
    const state = stateFromLink(link.slice(APP_SCHEME.length));
    navigation.dispatch(CommonActions.reset(state));
    dispatch(
      answerGiven({ sentence, routeName: findFocusedRoute(state)?.name, givenAtMs: services.clock.nowMs() }),
    );
    services.surfaces.speak(sentence);
  }, [answer, isFocused, navigation, dispatch, services]);
}
