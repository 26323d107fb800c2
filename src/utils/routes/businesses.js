export const BUSINESS_ROUTES = {
  directory: 'BusinessDirectory', // { q? }
  profile: 'BusinessProfile', // { businessId }
  editor: 'BusinessEditor',
  enquiriesInbox: 'EnquiriesInbox',
  sentEnquiries: 'SentEnquiries',
  enquiry: 'Enquiry', // { enquiryId }
};
