// Jest awaits the function that a setup file exports, so tests can open databases synchronously.
module.exports = require("../../dev/database/sqlJs").loadSqlJs;
