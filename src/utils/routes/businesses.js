export const BUSINESS_ROUTES = {
  directory: 'BusinessDirectory', // { q? }
  profile: 'BusinessProfile', // { businessId }
  listings: 'BusinessListings', // { businessId, businessName, kind }
  myBusiness: 'MyBusiness',
  editor: 'BusinessEditor',
  enquiriesInbox: 'EnquiriesInbox',
  sentEnquiries: 'SentEnquiries',
  enquiry: 'Enquiry', // { enquiryId }
};
