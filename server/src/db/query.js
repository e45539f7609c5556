// `database` is a pool or a transaction. Column names are returned in camelCase.

const statementNames = new Map();
const propertyNames = new Map();

/** A named statement is parsed once per connection, so `text` must be a constant with $n parameters. */
function getStatementName(text) {
  if (!statementNames.has(text)) {
    statementNames.set(text, `statement_${statementNames.size}`);
  }
  return statementNames.get(text);
}

function getPropertyName(columnName) {
  if (!propertyNames.has(columnName)) {
    propertyNames.set(
      columnName,
      columnName.replace(/_([a-z])/g, (_match, letter) => letter.toUpperCase()),
    );
  }
  return propertyNames.get(columnName);
}

function runStatement(database, text, values) {
  return database.query({ name: getStatementName(text), text, values, rowMode: 'array' });
}

export async function queryRows(database, text, values = []) {
  const { rows, fields } = await runStatement(database, text, values);
  const keys = fields.map((field) => getPropertyName(field.name));
  return rows.map((row) => {
    const record = {};
    keys.forEach((key, index) => {
      record[key] = row[index];
    });
    return record;
  });
}

/** Returns the first row, or null. */
export async function queryRow(database, text, values) {
  const [row = null] = await queryRows(database, text, values);
  return row;
}

/** Returns the number of affected rows. */
export async function executeStatement(database, text, values = []) {
  const { rowCount } = await runStatement(database, text, values);
  return rowCount;
}
