export const MESSAGE_ROUTES = {
  list: 'Messages',
  thread: 'DirectThread', // { threadId }
};
