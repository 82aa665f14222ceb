const { name, slug } = require('../../app.json').expo;

module.exports = { name, slug, platforms: ['web'], userInterfaceStyle: 'automatic' };
