export const BUSINESS_ROUTES = {
  directory: 'BusinessDirectory', // { q? }
  profile: 'BusinessProfile', // { businessId }
  myBusiness: 'MyBusiness',
  editor: 'BusinessEditor',
  enquiriesInbox: 'EnquiriesInbox',
  sentEnquiries: 'SentEnquiries',
  enquiry: 'Enquiry', // { enquiryId }
};
