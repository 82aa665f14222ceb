import type { ReportReason } from '@belfry/core/model/post';

import type { SampleKind } from '../fakes/discussions/sampleFiles';

export const DEMO_CLASSMATES = [
  'Mira',
  'Jonas',
  'Amira',
  'Lukas',
  'Sofia',
  'Emre',
  'Hannah',
  'Noah',
  'Yuki',
  'Paul',
  'Ivana',
  'Felix',
  'Maria-Theresia Oberhuber-Kowalczyk',
  'Deals4Students',
] as const;
export type Classmate = (typeof DEMO_CLASSMATES)[number];

export const DEMO_MODERATOR: Classmate = 'Jonas';

export interface DemoPost {
  author: Classmate;
  ageHours: number;
  votes: number;
  body: string;
  attachment?: SampleKind;
  reports?: ReportReason[];
  replies?: DemoPost[];
}

/** By course code; `university` is the institution's own community. */
export const DEMO_THREADS: Record<string, DemoPost[]> = {
  university: [
    {
      author: 'Hannah',
      ageHours: 4,
      votes: 11,
      body: 'Where do you study on Sundays? The main library is full by ten during exam weeks.',
      replies: [
        {
          author: 'Emre',
          ageHours: 3.5,
          votes: 8,
          body: 'The chemistry library on the second floor. Nobody knows it’s open, and every desk has a socket.',
        },
        {
          author: 'Yuki',
          ageHours: 2,
          votes: 3,
          body: 'Empty lecture halls are listed at https://rooms.example.edu/free. Your student card opens the side entrance.',
        },
      ],
    },
    {
      author: 'Paul',
      ageHours: 27,
      votes: 4,
      body: 'Found a grey calculator in HS 8 after the morning lecture. I left it at the porter’s desk.',
    },
  ],
  '104.218': [
    {
      author: 'Mira',
      ageHours: 2,
      votes: 14,
      attachment: 'file',
      body: 'Problem 3: why can we assume the matrix is diagonalizable? The eigenvalues aren’t distinct.',
      replies: [
        { author: 'Jonas', ageHours: 1, votes: 9, body: '', attachment: 'voice' },
        {
          author: 'Amira',
          ageHours: 0.6,
          votes: 5,
          body: 'It’s real and symmetric, so the spectral theorem applies. See https://notes.example.edu/la/7',
        },
      ],
    },
    {
      author: 'Maria-Theresia Oberhuber-Kowalczyk',
      ageHours: 7,
      votes: 6,
      body: 'Study group for the exam on Thursdays at 14:00? We’re three so far and have a room booked in the library.',
      replies: [{ author: 'Noah', ageHours: 6, votes: 1, body: 'Count me in.' }],
    },
    {
      author: 'Felix',
      ageHours: 20,
      votes: 0,
      reports: ['cheating', 'cheating'],
      body: 'Can someone send me their finished problem set 9? I’ll change the wording.',
    },
    {
      author: 'Deals4Students',
      ageHours: 30,
      votes: 0,
      reports: ['spam', 'spam', 'cheating'],
      body: 'We write your homework overnight! First order half price.',
    },
    {
      author: 'Sofia',
      ageHours: 52,
      votes: 10,
      body: 'From today’s lecture: the Jordan form is not part of the exam, but Gram–Schmidt is.',
    },
  ],
  '184.686': [
    {
      author: 'Lukas',
      ageHours: 5,
      votes: 7,
      attachment: 'image',
      body: 'Does the grade belong on the relationship or on the student?',
      replies: [
        {
          author: 'Ivana',
          ageHours: 4,
          votes: 6,
          body: 'On the relationship, as you drew it. It depends on both the student and the course.',
        },
      ],
    },
  ],
  '186.866': [
    {
      author: 'Emre',
      ageHours: 9,
      votes: 8,
      body: 'My Dijkstra passes the small tests but times out on the last one. I scan an array for the minimum. Is that the problem?',
      replies: [
        {
          author: 'Sofia',
          ageHours: 8,
          votes: 7,
          body: 'Yes, that’s O(n²), and the last graph has 100,000 vertices. Use a priority queue.',
        },
        { author: 'Emre', ageHours: 7, votes: 2, body: 'Down to 0.4 s. Thanks!' },
      ],
    },
  ],
};
