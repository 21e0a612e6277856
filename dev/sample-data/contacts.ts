import { millisecondsInMinute } from "date-fns/constants";

import type { SampleContact } from "@/dev/fakes/contacts/contacts";
import type { Fakes } from "@/dev/fakes/fakes";

const MAYA_NUMBER = "(415) 555-0142";

/** A contact with one mobile number for each of `numbers`. */
export function createSampleContact(name: string, ...numbers: string[]): SampleContact {
  const phones = numbers.map((number) => ({ label: "Mobile", number }));
  return { id: `contact-${name}`, name, phones, photoUri: null, isFavorite: false, birthday: null };
}

export function createSampleBusiness(name: string, number: string): SampleContact {
  return { ...createSampleContact(name), company: name, phones: [{ label: "Main", number }] };
}

const OTHER_NAMES = [
  "Amara Diallo",
  "Ben Whitaker",
  "Carmen Ortiz",
  "Daniel Park",
  "Elena Petrova",
  "Farid Haddad",
  "Grace Lindqvist",
  "Hana Sato",
  "Isaac Brandt",
  "Kiran Rao",
  "Rosa Bianchi",
  "Tomás Ferreira",
  "Wen Zhao",
  "Yusuf Demir",
];

export async function seedContacts({ contacts, sms }: Fakes): Promise<void> {
  const today = new Date();
  contacts.setContacts([
    {
      ...createSampleContact("Maya Alvarez", MAYA_NUMBER),
      isFavorite: true,
      birthday: { month: 3, day: 22 },
      company: "Northlight Studio",
      details: {
        jobTitle: "Architect",
        emails: [{ label: "Home", value: "maya@example.com" }],
        addresses: [
          {
            label: "Home",
            street: "48 Juniper Lane",
            city: "San Francisco",
            region: "CA",
            postcode: "94110",
            country: "",
          },
        ],
      },
    },
    {
      ...createSampleContact("Jonah Okafor"),
      isFavorite: true,
      phones: [
        { label: "Mobile", number: "(415) 555-0143" },
        { label: "Work", number: "(650) 555-0143" },
      ],
    },
    {
      ...createSampleContact("Priya Shah", "(415) 555-0144"),
      isFavorite: true,
      birthday: { month: today.getMonth() + 1, day: today.getDate() },
    },
    createSampleContact("Łukasz Nowak", "(415) 555-0145"),
    createSampleContact("Stéphane Roux", "(415) 555-0146"),
    createSampleContact("Nora O’Connor", "(415) 555-0147"),
    createSampleContact("Daniel Reyes", "(415) 555-0148"),
    ...OTHER_NAMES.map((name, index) => createSampleContact(name, `(707) 555-01${10 + index}`)),
    createSampleBusiness("Bayview Vet", "(707) 555-0150"),
    createSampleBusiness("Lakeside School Office", "(707) 555-0151"),
    createSampleBusiness("Redwood Plumbing", "(707) 555-0152"),
  ]);

  const getPastTime = (minuteCount: number) => today.getTime() - minuteCount * millisecondsInMinute;
  sms.addMessage(MAYA_NUMBER, "in", "Are we still on for dinner this week?", getPastTime(190));
  sms.addMessage(MAYA_NUMBER, "out", "Yes! Thursday works for me.", getPastTime(184));
  sms.addMessage(MAYA_NUMBER, "in", "Perfect. I’ll book a table for 7.", getPastTime(181));
}
