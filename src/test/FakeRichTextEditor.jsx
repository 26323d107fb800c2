export const FakeRichTextEditor = null;
