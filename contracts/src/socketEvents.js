export const SOCKET_EVENTS = {
  messageSend: 'message:send',
  messageNew: 'message:new',
  messageState: 'message:state',
  updateNew: 'update:new',
  requestStatus: 'request:status',
  eventRsvp: 'event:rsvp',
  pollVotes: 'poll:votes',
  notificationNew: 'notification:new',
  recordChanged: 'record:changed',
};

export const SOCKET_ACK_TIMEOUT_MS = 10_000;
