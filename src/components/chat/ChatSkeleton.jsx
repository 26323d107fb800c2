import { RADIUS } from '../../assets/theme';
import { Column } from '../layout/Flex';
import { SkeletonBlock } from '../states/Placeholders';
import { Skeleton } from '../states/Skeleton';

const BUBBLES = [
  { align: 'flex-start', width: '68%', height: 76 },
  { align: 'flex-start', width: '46%', height: 54 },
  { align: 'flex-end', width: '62%', height: 76 },
  { align: 'flex-start', width: '72%', height: 96 },
  { align: 'flex-end', width: '40%', height: 54 },
];

export function ChatSkeleton() {
  return (
    <Column flex={1} justify="flex-end">
      <Skeleton>
        {BUBBLES.map(({ align, width, height }) => (
          <Column key={width} align={align}>
            <SkeletonBlock
              width={width}
              height={height}
              borderRadius={RADIUS.hero}
            />
          </Column>
        ))}
      </Skeleton>
    </Column>
  );
}
