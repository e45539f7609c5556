export function createUnitAccountGateway() {}
