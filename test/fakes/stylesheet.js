// Stands in for global.css, which only Metro can load.
module.exports = {};
