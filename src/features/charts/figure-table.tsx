import type { ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { Text } from '@/ui/text';
import { themedStyles } from '@/ui/theme';

export interface FigureRow {
  label: string;
  /** For each column: its figure, and then lines of detail. */
  cells: string[][];
  testID?: string;
}

interface FigureTableProps {
  label: string;
  /** Heads the rows' labels. */
  corner: string;
  columns: { label: string; swatch: ReactNode }[];
  rows: FigureRow[];
}

/** A phone's screen reader knows no tables, so there each cell names its column. */
const spoken = (column: string, lines: string[]) =>
  Platform.OS !== 'web' && { accessible: true, 'aria-label': [column, ...lines].join(', ') };

/** After a range's dash, and between a reading and its name. */
const NATURAL_BREAK = /([–〜]) ?| (?=[\u3040-\u9fff])/;

/** Each row's label has a line of its own, so that four columns fit a narrow phone. */
export function FigureTable({ label, corner, columns, rows }: FigureTableProps) {
  const styles = useStyles();
  const fitted = (text: string) => (columns.length > 2 ? text.replace(NATURAL_BREAK, '$1\n') : text);
  return (
    <View role="table" aria-label={label}>
      <View role="row" style={styles.row}>
        <Text role="columnheader" variant="caption" tone="secondary" style={styles.rowLabel}>
          {corner}
        </Text>
        {columns.map((column, index) => (
          <View key={index} role="columnheader" style={styles.cell}>
            {column.swatch}
            <Text variant="caption">{fitted(column.label)}</Text>
          </View>
        ))}
      </View>
      {rows.map((row) => (
        <View key={row.label} role="row" testID={row.testID} style={[styles.row, styles.parted]}>
          <Text role="rowheader" variant="caption" tone="secondary" style={styles.rowLabel}>
            {row.label}
          </Text>
          {row.cells.map((lines, index) => (
            <View key={index} role="cell" {...spoken(columns[index]!.label, lines)} style={styles.cell}>
              {lines.map((line, position) => (
                <Text
                  key={position}
                  variant={position ? 'caption' : 'label'}
                  tone={position ? 'secondary' : 'text'}
                >
                  {fitted(line)}
                </Text>
              ))}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

const useStyles = themedStyles((theme) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 4, rowGap: 2, paddingVertical: 8 },
  parted: { borderTopWidth: StyleSheet.hairlineWidth, borderColor: theme.hairline },
  rowLabel: { width: '100%' },
  // Any basis above zero sends the cells to the line beneath the label.
  cell: { flexGrow: 1, flexBasis: 1, minWidth: 0 },
}));
