import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { Row } from './Layout';
import { Caption, Text } from './Text';
import { createThemedStyles } from './theme';
import { radius, spacing } from './tokens';

interface CardProps extends ViewProps {
  title?: string;
  /** Shown opposite the title. */
  note?: string;
}

export function Card({ title, note, style, children, ...props }: CardProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.card, styles.padded, style]} {...props}>
      {title !== undefined && (
        <Row justify="space-between" wraps>
          <Text variant="strong" role="heading">
            {title}
          </Text>
          {note !== undefined && <Caption>{note}</Caption>}
        </Row>
      )}
      {children}
    </View>
  );
}

export function Divider(): ReactNode {
  return <View style={useStyles().divider} />;
}

export function DividedList({ children }: { children: ReactNode }): ReactNode {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}

/** A card of rows that bring their own vertical padding. */
export function ListCard({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.card, styles.list]}>
      <DividedList>{children}</DividedList>
    </View>
  );
}

export function SectionHeading({ children }: { children: string }): ReactNode {
  return (
    <Text variant="strong" role="heading" style={useStyles().sectionHeading}>
      {children}
    </Text>
  );
}

const useStyles = createThemedStyles(({ colors, elevation }) => ({
  card: { backgroundColor: colors.surface, borderRadius: radius.card, ...elevation },
  padded: { padding: spacing.lg, gap: spacing.md },
  list: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
  divider: { height: 1, backgroundColor: colors.outline },
  sectionHeading: { paddingHorizontal: spacing.xs, paddingTop: spacing.xs },
}));
