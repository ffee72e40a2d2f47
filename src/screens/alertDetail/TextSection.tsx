import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '../shared/components/Card';
import { SectionLabel } from '../shared/components/SectionLabel';
import { Text } from '../shared/components/Text';
import { spacing } from '../shared/theme/theme';

/** A teletype bullet, then perhaps a label: "* WHAT...Gusts of 50 mph." */
const PARAGRAPH = /^(?:\* )?(?:([A-Z]+(?: [A-Z]+)?)\.\.\.(?=\S))?(.*)$/s;

/** Columns that were lined up with spaces fall apart in proportional type. */
const COLUMN_GAP = / {3,}/g;

interface Props {
  title: string;
  /** A first paragraph, in heavier type. */
  lead?: string;
  paragraphs: string[];
}

/** An agency's text under a heading. Nothing, if there is no text. */
export function TextSection({ title, lead, paragraphs }: Props): ReactNode {
  if (lead === undefined && paragraphs.length === 0) return null;
  return (
    <>
      <SectionLabel title={title} />
      <Card style={styles.card}>
        {lead !== undefined && (
          <Text selectable variant="bodyStrong" style={styles.prose}>
            {lead}
          </Text>
        )}
        {paragraphs.map((paragraph, index) => {
          const [, label, text] = PARAGRAPH.exec(paragraph) ?? [];
          return (
            <Text key={index} selectable style={styles.prose}>
              {label !== undefined && <Text variant="overline" color="textSecondary">{`${label}\n`}</Text>}
              {text?.replace(COLUMN_GAP, ' · ')}
            </Text>
          );
        })}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.md }, prose: { lineHeight: 22 } });
