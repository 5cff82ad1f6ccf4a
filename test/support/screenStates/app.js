exports.paths = ['/settings', '/currency', '/about', '/no-such-page'];

exports.states = [['/settings', 'Delete all data', 'Delete everything']];
