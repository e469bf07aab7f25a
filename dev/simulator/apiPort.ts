/** A static export has no settings, so it finds its API server at a fixed offset from its port. */
export function getExportApiPort(appPort: number): number {
  return appPort + 1000;
}
