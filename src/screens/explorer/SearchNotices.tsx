import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { searchNotes } from '../../utils/tornadoes/searchNotes';
import { isFiltered } from '../../utils/tornadoes/tornadoQuery';
import { Button } from '../shared/components/Button';
import { Notice } from '../shared/components/Notice';
import type { ArchiveSearch } from '../shared/history/useArchiveSearch';
import { useWording } from '../shared/hooks/useWording';
import { spacing } from '../shared/theme/theme';
import type { ParamsProps } from './explorerParams';

const NO_FILTERS = { from: undefined, to: undefined, min: undefined, max: undefined, country: undefined };

export interface SearchProps extends Pick<ParamsProps, 'onChange'> {
  search: ArchiveSearch;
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
        <Notice key={note.title} icon="information-outline" {...note} />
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
