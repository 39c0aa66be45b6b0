const config = require('../metro.config')

/** Serves `dev/metroEntry` to a debug build that asks for `index`. */
module.exports = {
  ...config,
  server: {
    ...config.server,
    rewriteRequestUrl: (url) =>
      url.replace(/(^|\/)index\.bundle/, '$1dev/metroEntry.bundle'),
  },
}
