import { AGE, REPORT } from '@sevenish/domain/limits';
import metro from '@sevenish/domain/metro/area';

export const MEETING_SAFELY = [
  'Meet in public, and stay there.',
  'Get there and home by yourself.',
  'Tell a friend who, when and where.',
  'Keep an eye on your drink, and never send money.',
  'If it feels wrong, leave. You owe nobody a reason.',
];

/** Each page's sections are [heading, text], made from the operator's details. */
export const LEGAL_PAGES = {
  terms: {
    title: 'Terms',
    short: 'Terms',
    icon: 'document-text',
    sections: ({ name, supportEmail }) => [
      [
        'Who we are',
        `${name} runs Sevenish, a dating service for ${metro.name}. Using it means that you accept these terms.`,
      ],
      [
        'Who may join',
        `You must be ${AGE.min} or older, give your real age, and use photos of yourself. One person has one account.`,
      ],
      [
        'What you post',
        'It stays yours. You let us store it and show it to other members for as long as you keep it here. We have no tolerance for abusive members or objectionable content: we may remove either, and suspend an account that breaks the community standards.',
      ],
      [
        'Meeting people',
        'We review photos and reports, but we do not check anyone’s identity or record. Places in our list can move or close, so check before you go.',
      ],
      [
        'Premium',
        'Premium renews through your app store until you cancel it there. Refunds follow the store’s rules. Deleting your account does not cancel it.',
      ],
      [
        'Leaving',
        `You can delete your account in Settings at any time. Questions go to ${supportEmail}.`,
      ],
    ],
  },
  privacy: {
    title: 'Privacy notice',
    short: 'Privacy',
    icon: 'lock-closed',
    sections: ({ name, supportEmail }) => [
      [
        'Who holds your data',
        `${name}, which you can reach at ${supportEmail}. We don’t sell data or show adverts.`,
      ],
      [
        'What we store',
        'Your phone number or e-mail address, birth date, profile, photos, plans, preferences, invitations, meetings, messages, skips, blocks, reports and purchases, when you were last active, and a token for each phone that gets notifications. Your location is rounded to about 500 m before it is stored.',
      ],
      [
        'What other members see',
        'Your name, age, bio, interests, approved photos, plans and a distance in whole kilometres. Never your contact, birth date, location, last visit or whom you want to meet. The times that we suggest to someone inviting you lean towards when you are usually free.',
      ],
      [
        'What moderators see',
        `Your photos before they are approved. When someone is reported, their profile and the last ${REPORT.keptMessages} messages between the two people.`,
      ],
      [
        'Who helps us',
        'Google Firebase holds the data. Other providers deliver sign-in codes and notifications, store photos and take payments. Sentry receives crash reports, which hold none of your details.',
      ],
      [
        'Your choices',
        'In Settings you can download your data or delete your account. After a deletion we keep only the reason and outcome of reports, with no name, and for a suspended account a scrambled form of its contact.',
      ],
    ],
  },
  safety: {
    title: 'Community and safety',
    short: 'Safety',
    icon: 'shield-checkmark',
    sections: ({ supportEmail }) => [
      [
        'Community standards',
        'Be yourself, be kind, and take no for an answer. No harassment, hate, threats, nudity, spam, selling or asking for money. If you can’t come, cancel.',
      ],
      [
        'Child safety standards',
        `Nobody under ${AGE.min} may use Sevenish, and no photo may show a child. We forbid child sexual abuse and exploitation in any form, remove such content and accounts, and report them to the authorities. Reports of someone underage are reviewed first. Our child safety contact is ${supportEmail}.`,
      ],
      [
        'Blocking and reporting',
        'Open the menu on any profile, invitation, chat or meeting. The other person is never told. In an emergency, call the police first.',
      ],
      ['Meeting safely', MEETING_SAFELY.join('\n')],
    ],
  },
  support: {
    title: 'Help and credits',
    short: 'Help',
    icon: 'help-buoy',
    sections: ({ name, supportEmail }) => [
      ['Write to us', `${name} answers at ${supportEmail}.`],
      [
        'Deleting your account',
        'Sign in, on your phone or on the web. Open Me, then Settings, then Delete account.',
      ],
      [
        'The map',
        `${metro.map.credit}, under the Open Database License: openstreetmap.org/copyright.`,
      ],
      [
        'Type and icons',
        'Figtree by Erik Kennedy, under the SIL Open Font License. Ionicons by Ionic, under the MIT License.',
      ],
    ],
  },
};
