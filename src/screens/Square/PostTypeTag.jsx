import { useTranslation } from 'react-i18next';
import { Tag } from '../../components';

const TONES_BY_TYPE = { question: 'warning', work: 'primary' };

/** Marks a question or work. An ordinary post has no tag. */
export function PostTypeTag({ type }) {
  const { t } = useTranslation();
  const tone = TONES_BY_TYPE[type];
  return tone ? <Tag tone={tone} label={t(`posts.types.${type}`)} /> : null;
}
