export const CHORD_SITE_CHART = `Harbour Lights chords
Tuning: E A D G B E
Capo: 2nd fret

Em7 022033

[Intro]
G  D/F#  x2
e|---3---2---|

[Verse 1]
G          D/F#
Lanterns on the water
Em7        C
A bad day ends

[Chorus]
C     D     G
Carry me home (let it ring)
`;

export const CHORDPRO_CHART = `# Written for the tests.
{title: Paper Boats}
{key: Dm}
{time: 6/8}
{tempo: 84}
{define: Bb base-fret 1 frets x 1 3 3 3 1}

{start_of_grid label="Intro" shape="2x6"}
| Dm . . . . C | Bb . . A7 . . |
{end_of_grid}

{start_of_tab}
e|--1--0--| [G] is not played
{end_of_tab}

{sov: Verse 1}
[Dm]Fold the morning [C]pa[Bb]per
{eov}

{soc}
[F]Sail a[A7]way
{eoc}

{chorus}
`;

export const BAR_LINE_CHART = `Key: Bb | Tempo: 132 | Time: 4/4
A: |: BbΔ7 | G-7 C7 |1. Cø . . F7 :|2. F7(b9) |
B: | Eb6/9 | % | N.C. | Bb/D | x2
`;
