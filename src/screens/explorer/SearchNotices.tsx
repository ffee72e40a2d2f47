import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { searchNotes, type SearchNote } from '../../utils/tornadoes/searchNotes';
import { isFiltered } from '../../utils/tornadoes/tornadoQuery';
import { Button } from '../shared/components/Button';
import { Fill } from '../shared/components/Fill';
import { Icon } from '../shared/components/Icon';
import { Notice } from '../shared/components/Notice';
import { Row } from '../shared/components/Row';
import { Text } from '../shared/components/Text';
import type { ArchiveSearch } from '../shared/history/useArchiveSearch';
import { useWording } from '../shared/hooks/useWording';
import { spacing } from '../shared/theme/theme';
import type { ParamsProps } from './explorerParams';

const NO_FILTERS = { from: undefined, to: undefined, min: undefined, max: undefined, country: undefined };

export interface SearchProps extends Pick<ParamsProps, 'onChange'> {
  search: ArchiveSearch;
}

/** Slimmer than a notice, since it heads nearly every Canadian search and must leave room for rows. */
function CoverageNote({ title, detail }: SearchNote): ReactNode {
  return (
    <Row>
      <Icon name="information-outline" color="accent" size={20} />
      <Fill>
        <Text variant="label">{title}</Text>
        <Text variant="caption" color="textSecondary">
          {detail}
        </Text>
      </Fill>
    </Row>
  );
}

/** Says where the records are incomplete, and what to try when nothing matched. */
export function SearchNotices({ search, onChange }: SearchProps): ReactNode {
  const wording = useWording();
  const { t } = wording;
  const notes = searchNotes(wording, search);
  const isEmpty = search.matches.count === 0;
  if (notes.length === 0 && !isEmpty) return null;

  const hasFilters = isFiltered(search.query);
  return (
    <View style={styles.notices}>
      {notes.map(note => (
        <CoverageNote key={note.title} {...note} />
      ))}
      {isEmpty && (
        <Notice
          icon="magnify"
          title={t('explorer:empty.title')}
          detail={
            hasFilters ? t('explorer:empty.filtered') : search.query.near && t('explorer:empty.unfiltered')
          }
        >
          {hasFilters && (
            <Button look="text" label={t('explorer:empty.clear')} onPress={() => onChange(NO_FILTERS)} />
          )}
        </Notice>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notices: { gap: spacing.sm, paddingHorizontal: spacing.gutter, paddingVertical: spacing.sm },
});
