export function registerAccountDeletionRoutes() {}
