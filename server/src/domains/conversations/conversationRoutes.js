export function registerConversationRoutes() {}
