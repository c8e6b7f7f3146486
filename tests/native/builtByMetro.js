// Stands in for the style sheet and the analysis assets, which only Metro can load.
