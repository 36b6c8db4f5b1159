export function refreshZone(): void {}
