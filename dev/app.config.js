const { expo } = require('../app.json')

// Icons and config plugins apply only to native builds, which start from the repository root.
const { name, slug, version, scheme, orientation, userInterfaceStyle, platforms } = expo

module.exports = {
  name,
  slug,
  version,
  scheme,
  orientation,
  userInterfaceStyle,
  platforms: [...platforms, 'web'],
  web: { bundler: 'metro', output: 'single' },
}
