import ts from 'typescript';

function getArgumentText(argument) {
  return ts.isStringLiteralLike(argument) ? argument.text : argument.getText().replace('FieldPath.', '');
}

/** Returns each `where` and `orderBy` call of either Firestore SDK as `field operator` or `field direction`. */
export function findQueryClauses(filePath, sourceText) {
  const clauses = [];
  function visitNode(node) {
    if (ts.isCallExpression(node) && /\b(where|orderBy)$/.test(node.expression.getText())) {
      const [field, operator = 'asc'] = node.arguments.map(getArgumentText);
      clauses.push(`${field} ${operator}`);
    }
    ts.forEachChild(node, visitNode);
  }
  visitNode(ts.createSourceFile(filePath, sourceText, ts.ScriptTarget.Latest, true));
  return clauses;
}
