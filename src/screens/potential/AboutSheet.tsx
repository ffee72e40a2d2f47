import type { ReactNode } from 'react';
import { NEARBY_KM } from '../../utils/alerts/alertReadings';
import { joinFacts } from '../../utils/i18n/wording';
import { INGREDIENT_KEYS, WEIGHTS } from '../../utils/potential/score';
import { FLOOR_SCORE } from '../../utils/potential/warningFloor';
import { ModalSheet } from '../shared/components/ModalSheet';
import { Notice } from '../shared/components/Notice';
import { Text } from '../shared/components/Text';
import { useWording } from '../shared/hooks/useWording';
import { INGREDIENT_ICONS } from './ingredientIcons';

export function AboutSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t, format } = useWording();
  return (
    <ModalSheet title={t('potential:about.title')} onClose={onClose}>
      <Text>{t('potential:about.intro')}</Text>
      {INGREDIENT_KEYS.map(key => (
        <Notice
          key={key}
          icon={INGREDIENT_ICONS[key]}
          title={joinFacts(
            t(`potential:ingredient.${key}`),
            t('potential:about.weight', { percent: format.number(100 * WEIGHTS[key]) }),
          )}
          detail={t(`potential:about.${key}`)}
        />
      ))}
      <Notice
        icon="weather-tornado"
        title={t('potential:about.floorTitle')}
        detail={t('potential:about.floor', { reach: format.distance(NEARBY_KM).text, score: FLOOR_SCORE })}
      />
      <Notice
        icon="check-circle-outline"
        title={t('potential:about.coverageTitle')}
        detail={t('potential:about.coverage')}
      />
    </ModalSheet>
  );
}
