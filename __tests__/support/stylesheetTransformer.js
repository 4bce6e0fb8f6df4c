// Metro compiles NativeWind's stylesheet. Tests assert on content, not on style.
module.exports = { process: () => ({ code: '' }) };
