import { useContent } from '../../api/content';
import { DetailScreen, Header } from '../../components';
import { ModerationNotice } from '../../components/safety/ModerationNotice';
import { hasContent } from '../../components/states/QueryFallback';
import { ContentDetailSkeleton } from './ContentSkeletons';

/** The frame of an article, podcast or event. The render functions receive the item. */
export function ContentDetailScreen({
  contentId,
  skeletonCoverHeight,
  renderHeaderActions,
  renderContent,
  renderFooter,
}) {
  const query = useContent(contentId);
  return (
    <DetailScreen
      query={query}
      header={
        <Header
          actions={hasContent(query) ? renderHeaderActions(query.data) : null}
        />
      }
      skeleton={<ContentDetailSkeleton coverHeight={skeletonCoverHeight} />}
      renderContent={content => (
        <>
          <ModerationNotice moderationStatus={content.moderationStatus} />
          {renderContent(content)}
        </>
      )}
      renderFooter={renderFooter}
    />
  );
}
