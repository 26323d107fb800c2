import { BUSINESS_ROUTES } from '../../utils/routes/businesses';
import { BusinessDirectoryScreen } from './BusinessDirectoryScreen';
import { BusinessEditorScreen } from './BusinessEditorScreen';
import { BusinessListingsScreen } from './BusinessListingsScreen';
import {
  BusinessProfileScreen,
  MyBusinessScreen,
} from './BusinessProfileScreen';
import { EnquiriesInboxScreen } from './EnquiriesInboxScreen';
import { EnquiryScreen } from './EnquiryScreen';
import { SentEnquiriesScreen } from './SentEnquiriesScreen';

export const BUSINESS_SCREENS = {
  [BUSINESS_ROUTES.directory]: () => BusinessDirectoryScreen,
  [BUSINESS_ROUTES.profile]: () => BusinessProfileScreen,
  [BUSINESS_ROUTES.listings]: () => BusinessListingsScreen,
  [BUSINESS_ROUTES.myBusiness]: () => MyBusinessScreen,
  [BUSINESS_ROUTES.editor]: () => BusinessEditorScreen,
  [BUSINESS_ROUTES.enquiriesInbox]: () => EnquiriesInboxScreen,
  [BUSINESS_ROUTES.sentEnquiries]: () => SentEnquiriesScreen,
  [BUSINESS_ROUTES.enquiry]: () => EnquiryScreen,
};
