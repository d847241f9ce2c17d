/** For what the operator must put right. It prints as its message, with no stack. */
export const plainError = (message: string) => Object.assign(new Error(message), { stack: message });
