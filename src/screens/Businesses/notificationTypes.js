import { ENQUIRIES_KEY } from '../../api/enquiries';
import { BUSINESS_ROUTES } from '../../utils/routes/businesses';

const enquiryChange = {
  route: BUSINESS_ROUTES.enquiry,
  invalidatedKeys: [ENQUIRIES_KEY],
};

export const BUSINESS_NOTIFICATION_TYPES = {
  enquiry_received: {
    ...enquiryChange,
    icon: 'inbox-outline',
    tone: 'warning',
  },
  enquiry_message: {
    ...enquiryChange,
    icon: 'message-text-outline',
    tone: 'primary',
  },
  enquiry_answered: {
    ...enquiryChange,
    icon: 'message-reply-text-outline',
    tone: 'success',
  },
};
