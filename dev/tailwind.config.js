// NativeWind reads the Tailwind configuration of the Expo project that is being bundled.
module.exports = require('../mobile/tailwind.config');
