import { View } from 'react-native';
import { RADIUS } from '../../assets/theme';
import { useTheme } from '../../providers/ThemeProvider';
import { Card } from '../content/Card';
import { Column, Row } from '../layout/Flex';

export function SkeletonBlock({
  width = '100%',
  height = 12,
  borderRadius = RADIUS.card,
}) {
  const { colors } = useTheme();
  return (
    <View
      style={{ width, height, borderRadius, backgroundColor: colors.border }}
    />
  );
}

/** A picture of `size` points beside a title and a subtitle. */
export function RowPlaceholder({ size = 44, borderRadius }) {
  return (
    <Row gap={12}>
      <SkeletonBlock width={size} height={size} borderRadius={borderRadius} />
      <Column flex={1} gap={8}>
        <SkeletonBlock width="65%" height={14} />
        <SkeletonBlock width="40%" />
      </Column>
    </Row>
  );
}

export function ParagraphPlaceholder() {
  return (
    <Column gap={10}>
      <SkeletonBlock />
      <SkeletonBlock />
      <SkeletonBlock width="60%" />
    </Column>
  );
}

export function TagListPlaceholder() {
  return (
    <Row>
      <SkeletonBlock width={64} height={24} />
      <SkeletonBlock width={76} height={24} />
    </Row>
  );
}

export function DetailRowPlaceholder() {
  return (
    <Row justify="space-between">
      <SkeletonBlock width="35%" />
      <SkeletonBlock width="25%" />
    </Row>
  );
}

export function StepTrackerPlaceholder() {
  return (
    <Row>
      {[0, 1, 2, 3].map(index => (
        <Column key={index} flex={1} gap={8} align="center">
          <SkeletonBlock width={18} height={18} />
          <SkeletonBlock width="75%" height={10} />
        </Column>
      ))}
    </Row>
  );
}

export function TextCardPlaceholder() {
  return (
    <Card>
      <SkeletonBlock width="35%" height={16} />
      <ParagraphPlaceholder />
      <ParagraphPlaceholder />
    </Card>
  );
}

/** A card with its author above a paragraph. */
export function AuthoredCardPlaceholder() {
  return (
    <Card gap={14}>
      <RowPlaceholder borderRadius={RADIUS.pill} />
      <ParagraphPlaceholder />
    </Card>
  );
}
