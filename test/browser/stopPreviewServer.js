const { rmSync } = require('node:fs')

module.exports = function stopPreviewServer() {
  if (!globalThis.previewServer) return
  const { server, outputDirectory } = globalThis.previewServer
  server.kill()
  rmSync(outputDirectory, { recursive: true })
}
