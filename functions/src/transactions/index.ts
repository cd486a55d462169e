export { answerFlag } from './answerFlag';
export { correctTransaction } from './correctTransaction';
export { createTransaction } from './createTransaction';
export { deleteTransaction } from './deleteTransaction';
export { editTransaction } from './editTransaction';
export { importTransactions } from './importTransactions';
export { transitionFlags } from './transitionFlags';
