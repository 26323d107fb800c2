export const RichTextEditor = null;
