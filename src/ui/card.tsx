import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { radius, themedStyles } from './theme';

export const CARD_PADDING = 14;

export function Card({ style, ...props }: ViewProps) {
  const styles = useStyles();
  return <View {...props} style={[styles.card, styles.padded, style]} />;
}

/** A card of rows, parted by hairlines. */
export function RowCard({ children }: { children: ReactNode }) {
  return (
    <View style={useStyles().card}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={isValidElement(child) ? child.key : index}>
          {index > 0 && <Hairline />}
          {child}
        </Fragment>
      ))}
    </View>
  );
}

/** One row of a virtualised list, drawn so that the list looks like a `RowCard`. */
export function CardSlice({ index, count, children }: { index: number; count: number; children: ReactNode }) {
  const styles = useStyles();
  return (
    <View style={[styles.card, index > 0 && styles.openTop, index < count - 1 && styles.openBottom]}>
      {index > 0 && <Hairline />}
      {children}
    </View>
  );
}

function Hairline() {
  return <View style={useStyles().hairline} />;
}

const useStyles = themedStyles((theme) => ({
  card: { borderRadius: radius.card, backgroundColor: theme.card },
  padded: { padding: CARD_PADDING, gap: 12 },
  openTop: { borderTopLeftRadius: 0, borderTopRightRadius: 0 },
  openBottom: { borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
  hairline: { height: StyleSheet.hairlineWidth, marginLeft: CARD_PADDING, backgroundColor: theme.hairline },
}));
