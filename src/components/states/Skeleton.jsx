import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { CARD_GAP, RADIUS } from '../../assets/theme';
import { Card } from '../content/Card';
import { Column } from '../layout/Flex';
import {
  AuthoredCardPlaceholder,
  DetailRowPlaceholder,
  RowPlaceholder,
  SkeletonBlock,
  TagListPlaceholder,
  TextCardPlaceholder,
} from './Placeholders';

const PULSE_DURATION_MS = 800;
const PLACEHOLDER_INDEXES = [0, 1, 2, 3, 4];

/** Pulses its SkeletonBlock children. Reanimated skips the animation under the reduced motion setting. */
export function Skeleton({ children }) {
  const { t } = useTranslation();
  const opacity = useSharedValue(0.55);
  const animatedStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(
      withRepeat(withTiming(1, { duration: PULSE_DURATION_MS }), -1, true),
    );
  }, [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('states.loading')}
      style={[styles.skeleton, animatedStyle]}
    >
      {children}
    </Animated.View>
  );
}

/** `children` are placeholders for whatever sits above the cards. */
export function AuthoredCardListSkeleton({ children }) {
  return (
    <Skeleton>
      {children}
      {PLACEHOLDER_INDEXES.map(index => (
        <AuthoredCardPlaceholder key={index} />
      ))}
    </Skeleton>
  );
}

export function CardListSkeleton() {
  return (
    <Skeleton>
      {PLACEHOLDER_INDEXES.map(index => (
        <Card key={index} gap={14}>
          <RowPlaceholder />
          <TagListPlaceholder />
          <SkeletonBlock width="50%" height={14} />
        </Card>
      ))}
    </Skeleton>
  );
}

/** `children` are placeholders for whatever sits above the rows. */
export function RowListSkeleton({ children }) {
  return (
    <Skeleton>
      {children}
      <Card gap={22}>
        {PLACEHOLDER_INDEXES.map(index => (
          <RowPlaceholder key={index} borderRadius={RADIUS.pill} />
        ))}
      </Card>
    </Skeleton>
  );
}

export function DetailSkeleton() {
  return (
    <Skeleton>
      <Column gap={12} align="center">
        <SkeletonBlock width={72} height={72} borderRadius={18} />
        <SkeletonBlock width="55%" height={20} />
        <SkeletonBlock width="70%" />
      </Column>
      <Card>
        <RowPlaceholder borderRadius={RADIUS.pill} />
      </Card>
      <TextCardPlaceholder />
    </Skeleton>
  );
}

function FieldPlaceholder() {
  return (
    <Column gap={10}>
      <SkeletonBlock width="30%" height={14} />
      <SkeletonBlock height={48} />
    </Column>
  );
}

/** For a screen of a Hero, a row and a card of labelled values. */
export function HeroSkeleton() {
  return (
    <Skeleton>
      <SkeletonBlock height={132} borderRadius={RADIUS.hero} />
      <Card>
        <RowPlaceholder borderRadius={RADIUS.pill} />
      </Card>
      <Card gap={18}>
        {PLACEHOLDER_INDEXES.map(index => (
          <DetailRowPlaceholder key={index} />
        ))}
      </Card>
    </Skeleton>
  );
}

export function FormSkeleton() {
  return (
    <Skeleton>
      {PLACEHOLDER_INDEXES.slice(0, 2).map(index => (
        <Card key={index} gap={18}>
          <RowPlaceholder borderRadius={RADIUS.pill} />
          <FieldPlaceholder />
          <FieldPlaceholder />
        </Card>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: CARD_GAP },
});
