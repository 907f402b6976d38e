export const SHARING_WORDS = {
  invoice: {
    noun: 'invoice',
    opens: 'A link shows it as it stands, with no sign-in.',
    stillOpen: 'A link to the customer’s statement still leads to it.',
  },
  customer: {
    noun: 'statement',
    opens: 'A link shows it and all their invoices, with no sign-in.',
    stillOpen: 'Links to single invoices stay.',
  },
};
