exports.paths = ['/personal-date/anniversary'];

exports.states = [['/calendar', 'Share schedule']];
