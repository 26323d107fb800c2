import { useContent } from '../../api/content';
import { EditorLoader } from '../../components';

/** Calls `renderForm({ title, content })`, with the loaded item if `contentId` is given. */
export function ContentEditor({
  contentId,
  createTitle,
  editTitle,
  renderForm,
}) {
  const query = useContent(contentId);
  if (!contentId) {
    return renderForm({ title: createTitle });
  }
  return (
    <EditorLoader
      query={query}
      title={editTitle}
      renderEditor={content => renderForm({ title: editTitle, content })}
    />
  );
}
