export { Avatar, CompanyLogo } from './content/Avatar';
export { Card } from './content/Card';
export { CoinAmount, CoinIcon } from './content/Coin';
export { DocumentRow } from './content/DocumentRow';
export { FactList } from './content/FactList';
export { Hero } from './content/Hero';
export { Icon, IconCircle } from './content/Icon';
export { GroupedItem, ListGroup, ListRow } from './content/ListRow';
export { describeMember, MemberRow } from './content/MemberRow';
export { Notice } from './content/Notice';
export { ProgressBar } from './content/ProgressBar';
export { RemoteImage } from './content/RemoteImage';
export { RouteRow } from './content/RouteRow';
export { Section } from './content/Section';
export { StepTracker } from './content/StepTracker';
export { Tag, TagList } from './content/Tag';
export { Text } from './content/Text';
export { TextCard } from './content/TextCard';
export { Button } from './controls/Button';
export {
  Chip,
  ChipBar,
  ChipTabs,
  CountryChip,
  SelectChip,
  ToggleChip,
} from './controls/Chip';
export { IconButton } from './controls/IconButton';
export { SearchField, useSearchText } from './controls/SearchField';
export { SegmentedControl } from './controls/SegmentedControl';
export { SwitchRow } from './controls/SwitchRow';
export { Touchable } from './controls/Touchable';
export { ChoiceField } from './forms/ChoiceField';
export { CoverField } from './forms/CoverField';
export { TimeField } from './forms/TimeField';
export { DateField } from './forms/DateField';
export { DocumentField } from './forms/DocumentField';
export { EditorLoader } from './forms/EditorLoader';
export { FieldFrame } from './forms/FieldFrame';
export { Form, FormError, SubmitButton } from './forms/Form';
export { FormScreen } from './forms/FormScreen';
export { FormPreview } from './forms/FormPreview';
export { FormSection } from './forms/FormSection';
export { FormSheet } from './forms/FormSheet';
export { PhoneField } from './forms/PhoneField';
export { PhotoField } from './forms/PhotoField';
export { CountryField, PickerButton, SelectField } from './forms/SelectField';
export { SwitchField } from './forms/SwitchField';
export { TagsField } from './forms/TagsField';
export { TextField } from './forms/TextField';
export { TileChoiceField } from './forms/TileChoiceField';
export { useApiForm } from './forms/useApiForm';
export { useCloseWithToast } from './forms/useCloseWithToast';
export { useDiscardGuard } from './forms/useDiscardGuard';
export { useUpload } from './forms/useUpload';
export { UploadStatus } from './forms/UploadStatus';
export { ActionBar } from './layout/ActionBar';
export { Carousel } from './layout/Carousel';
export { DetailScreen } from './layout/DetailScreen';
export { Column, Row } from './layout/Flex';
export { Header } from './layout/Header';
export { PagedList } from './layout/PagedList';
export { RoleGate } from './layout/RoleGate';
export { Screen, ScrollContent } from './layout/Screen';
export { SectionedList } from './layout/SectionedList';
export { TabHeader } from './layout/TabHeader';
export { ActionSheet } from './overlays/ActionSheet';
export { useConfirm } from './overlays/OverlayHost';
export { PickerSheet } from './overlays/PickerSheet';
export { Sheet, useSheet } from './overlays/Sheet';
export { showErrorToast, showToast } from './overlays/toast';
export { useCopyText } from './overlays/useCopyText';
export { usePermissionRequest } from './overlays/usePermissionRequest';
export { usePhotoActions } from './overlays/usePhotoActions';
export { EmptyState, NoResults } from './states/EmptyState';
export { OfflineBanner } from './states/OfflineBanner';
export { ErrorState, QueryFallback } from './states/QueryFallback';
export {
  CardListSkeleton,
  RowListSkeleton,
  Skeleton,
  SkeletonBlock,
} from './states/Skeleton';
export { Spinner } from './states/Spinner';
