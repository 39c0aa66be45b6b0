const { execFileSync, spawn } = require('node:child_process')
const { mkdtempSync } = require('node:fs')
const { tmpdir } = require('node:os')
const { dirname, join } = require('node:path')

const VITE_CLI = join(
  dirname(require.resolve('vite/package.json')),
  'bin/vite.js'
)
const VITE_CONFIG = join(__dirname, '../../dev/vite.config.mts')

function waitForAddress(server) {
  return new Promise((resolve, reject) => {
    server.stdout.on('data', (output) => {
      const address = /http:\/\/127\.0\.0\.1:\d+/.exec(output)?.[0]
      if (address) resolve(address)
    })
    server.on('exit', (code) =>
      reject(new Error(`vite preview exited with code ${code}`))
    )
  })
}

/** Builds the preview and serves it, unless `PREVIEW_URL` names a running `npm run dev`. */
module.exports = async function startPreviewServer() {
  if (process.env.PREVIEW_URL) return
  const outputDirectory = mkdtempSync(join(tmpdir(), 'micwarden-preview-'))
  const options = ['--config', VITE_CONFIG, '--outDir', outputDirectory]
  const env = { ...process.env, NODE_ENV: 'production', NO_COLOR: '1' }
  execFileSync(
    process.execPath,
    [VITE_CLI, 'build', ...options, '--logLevel', 'error'],
    { env, stdio: 'inherit' }
  )
  const server = spawn(
    process.execPath,
    [VITE_CLI, 'preview', ...options, '--port', '0'],
    { env, stdio: ['pipe', 'pipe', 'inherit'] }
  )
  globalThis.previewServer = { server, outputDirectory }
  process.env.PREVIEW_URL = await waitForAddress(server)
}
