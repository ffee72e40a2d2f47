import { useState, type ReactNode } from 'react';
import { TextInput } from 'react-native';
import { CITY_QUERY_LENGTH } from '../../../utils/places/cityQuery';
import { Icon } from '../components/Icon';
import { IconButton } from '../components/IconButton';
import { Row } from '../components/Row';
import { useWording } from '../hooks/useWording';
import { radius, spacing, themedStyles, tokens, useTheme } from '../theme/theme';

interface Props {
  query: string;
  onChange: (query: string) => void;
  onSubmit: () => void;
}

export function PlaceSearchField({ query, onChange, onSubmit }: Props): ReactNode {
  const { t } = useWording();
  const { colors, scheme } = useTheme();
  const styles = useStyles();
  const [hasFocus, setHasFocus] = useState(false);
  return (
    <Row style={[styles.field, hasFocus && styles.focused]}>
      <Icon name="magnify" size={22} />
      <TextInput
        testID="place-search-input"
        aria-label={t('search:field')}
        placeholder={t('search:placeholder')}
        placeholderTextColor={colors.textTertiary}
        selectionColor={colors.accent}
        keyboardAppearance={scheme}
        autoFocus
        autoCorrect={false}
        autoCapitalize="words"
        autoComplete="off"
        enterKeyHint="search"
        maxFontSizeMultiplier={1.5}
        maxLength={CITY_QUERY_LENGTH.max}
        value={query}
        onChangeText={onChange}
        onSubmitEditing={onSubmit}
        onFocus={() => setHasFocus(true)}
        onBlur={() => setHasFocus(false)}
        style={styles.input}
      />
      {query !== '' && (
        <IconButton
          look="plain"
          icon="close-circle"
          color="textTertiary"
          label={t('search:clearField')}
          onPress={() => onChange('')}
        />
      )}
    </Row>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  field: {
    flex: 1,
    paddingLeft: spacing.md,
    borderRadius: radius.control,
    borderWidth: 1.5,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.accent },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 46,
    fontFamily: tokens.type.body.fontFamily,
    fontSize: 16,
    color: colors.text,
    // The border around the whole field shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
